import logoUrl from '../logo.svg';
import styles from './layout.module.css';

export function Brand() {
  return (
    <div className={styles.brand}>
      <img src={logoUrl} alt="" width={34} height={34} />
      Aislemark
    </div>
  );
}

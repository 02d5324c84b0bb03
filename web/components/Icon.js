import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import styles from './basics.module.css';

/** A decorative Material Design icon in the current text color. */
export function Icon({ name, size = 18 }) {
  return (
    <span
      aria-hidden
      className={styles.icon}
      style={{ fontSize: size }}
      data-glyph={String.fromCodePoint(glyphMap[name])}
    />
  );
}

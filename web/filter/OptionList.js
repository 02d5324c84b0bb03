import { Icon } from '../components';
import styles from './filter.module.css';

const SIBLING_NAMES = {
  ArrowDown: 'nextElementSibling',
  ArrowUp: 'previousElementSibling',
};

function moveFocus(event) {
  if (event.key in SIBLING_NAMES) {
    event.preventDefault();
    event.currentTarget[SIBLING_NAMES[event.key]]?.focus();
  }
}

/** Each of `options` is `{ label, detail, isSelected, changes }`; `onSelect` receives `changes`. */
export function OptionList({ options, onSelect }) {
  return (
    <div className={styles.options}>
      {options.map(({ label, detail, isSelected, changes }) => (
        <button
          key={JSON.stringify(changes)}
          type="button"
          aria-pressed={isSelected}
          onKeyDown={moveFocus}
          onClick={() => onSelect(changes)}
        >
          <span>
            {label} {detail && <span className="secondary">{detail}</span>}
          </span>
          {isSelected && <Icon name="check" />}
        </button>
      ))}
    </div>
  );
}

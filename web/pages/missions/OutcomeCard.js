import { MISSION_RULE_LABELS } from '../../../src/domain/labels';
import { describeOutcome } from '../../../src/domain/missionOutcomes';
import { Card, Icon, ProgressBar } from '../../components';
import styles from './outcomes.module.css';

/** Draws a difference and its likely range against 0. The text beside it has the same figures. */
function RangePlot({ zero, lower, difference, upper }) {
  return (
    <div aria-hidden className={styles.plot}>
      <span
        className={styles.band}
        style={{ left: `${lower}%`, width: `${upper - lower}%` }}
      />
      <span className={styles.zero} style={{ left: `${zero}%` }} />
      <span className={styles.dot} style={{ left: `${difference}%` }} />
    </div>
  );
}

function GroupTile({ label, countText, figure, progressPct, detail }) {
  return (
    <div>
      <dt>{label}</dt>
      {countText ? (
        <>
          <dd className="secondary">{countText}</dd>
          <dd className={styles.figure}>{figure}</dd>
        </>
      ) : (
        <dd className={styles.progress}>
          {figure}
          <ProgressBar percent={progressPct} />
        </dd>
      )}
      <dd className="secondary">{detail}</dd>
    </div>
  );
}

/** One rule's change in sales for done missions, beside that for the others. */
export function OutcomeCard({ outcome, minimumCount }) {
  const { verdict, requirement, difference, groups, notes } = describeOutcome(
    outcome,
    minimumCount,
  );
  return (
    <Card title={MISSION_RULE_LABELS[outcome.rule].label}>
      <div className={`${styles.outcome} ${styles[verdict.color]}`}>
        <h3 className={styles.verdict}>
          <Icon name={verdict.icon} size={24} />
          {verdict.title}
        </h3>
        <dl className={styles.groups}>
          {groups.map(group => (
            <GroupTile key={group.label} {...group} />
          ))}
        </dl>
        {requirement && <p className="secondary">{requirement}</p>}
        {difference && (
          <div>
            <p className={styles.difference}>
              Observed difference <strong>{difference.text}</strong>
            </p>
            <p className="secondary">{difference.range}</p>
            <RangePlot {...difference.positions} />
          </div>
        )}
        {notes.length > 0 && (
          <ul className={`${styles.notes} secondary`}>
            {notes.map(note => (
              <li key={note}>{note}</li>
            ))}
          </ul>
        )}
      </div>
    </Card>
  );
}

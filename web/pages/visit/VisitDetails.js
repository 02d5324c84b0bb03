import { useState } from 'react';
import {
  listAnswerSections,
  listProblemSections,
} from '../../../src/domain/answerSections';
import {
  formatDateTime,
  formatNumber,
  formatPercent,
} from '../../../src/domain/formatting';
import { SCORE_LABELS, TASK_ICONS } from '../../../src/domain/labels';
import { isBelowTarget } from '../../../src/domain/reports';
import {
  describeCheckOut,
  describeHistoryEntry,
  describePosition,
} from '../../../src/domain/visitReport';
import { Button, Card, Dialog, Icon, ProgressBar } from '../../components';
import { TILE_KEYS } from '../../reports/KpiTiles';
import { useSession } from '../../session/SessionContext';
import styles from './visit.module.css';
import { VisitAnswers, VisitPhotos } from './VisitAnswers';

function Score({ scoreKey, score, target = null }) {
  const isMissed = isBelowTarget(score, target);
  const targetColor = isMissed
    ? 'var(--color-target-missed)'
    : 'var(--color-target-met)';
  return (
    <li>
      <span className="secondary">{SCORE_LABELS[scoreKey].label}</span>
      <strong>{formatPercent(score)}</strong>
      <ProgressBar
        percent={score ?? 0}
        color={target === null ? undefined : targetColor}
      />
      {target !== null && score !== null && (
        <span className={isMissed ? styles.missedTarget : 'secondary'}>
          {isMissed ? 'Below' : 'Meets'} {formatPercent(target)}
        </span>
      )}
    </li>
  );
}

/** The scores of a done visit, against the targets that applied at its check-in. */
export function VisitScores({ visit }) {
  const { scoreTargets } = visit.document.configSnapshot;
  return (
    <Card>
      <ul aria-label="Scores" className={styles.scores}>
        {TILE_KEYS.map(key => (
          <Score
            key={key}
            scoreKey={key}
            score={visit.scores[key]}
            target={scoreTargets[key]}
          />
        ))}
      </ul>
    </Card>
  );
}

function Fact({ icon, title, subtitle, children }) {
  return (
    <li className={styles.fact}>
      <Icon name={icon} size={20} />
      <div>
        <p>{title}</p>
        <p className="secondary">{subtitle}</p>
        {children}
      </div>
    </li>
  );
}

/** Names the failed answers of each task, so that a review needs no scrolling. */
export function ProblemsCard({ visitDocument }) {
  const { currency } = useSession().organization;
  const sections = listProblemSections(
    listAnswerSections(visitDocument, currency),
  );
  return (
    sections.length > 0 && (
      <Card title="Problems">
        <ul className={styles.facts}>
          {sections.map(({ id, type, title, rows }) => (
            <Fact
              key={id}
              icon={TASK_ICONS[type]}
              title={`${title}: ${formatNumber(rows.length)}`}
              subtitle={
                <span className={styles.problemNames}>
                  {rows.map(row => row.title).join(', ')}
                </span>
              }
            />
          ))}
        </ul>
      </Card>
    )
  );
}

export function CheckInCard({ visitDocument }) {
  return (
    <Card title="Check-in">
      <ul className={styles.facts}>
        <Fact
          icon="clock-outline"
          title={formatDateTime(visitDocument.checkIn.at)}
          subtitle={describeCheckOut(visitDocument)}
        />
        <Fact icon="map-marker-outline" {...describePosition(visitDocument)} />
      </ul>
    </Card>
  );
}

export function HistoryCard({ visit: { history, reviewedAt, reviewerName } }) {
  const [openEntry, setOpenEntry] = useState(null);
  return (
    <Card title="History">
      <ol className={styles.facts}>
        {history.map(entry => (
          <Fact key={entry.id} {...describeHistoryEntry(entry)}>
            {entry.note && <p className={styles.quote}>{entry.note}</p>}
            {entry.unscoredDocument && (
              <Button onClick={() => setOpenEntry(entry)}>
                Show its answers
              </Button>
            )}
          </Fact>
        ))}
        {reviewedAt && (
          <Fact
            icon="check-all"
            title="Reviewed"
            subtitle={`${formatDateTime(reviewedAt)} · ${reviewerName}`}
          />
        )}
      </ol>
      {openEntry && (
        <Dialog
          isWide
          title={describeHistoryEntry(openEntry).title}
          onClose={() => setOpenEntry(null)}
        >
          <VisitPhotos
            visitDocument={openEntry.unscoredDocument}
            photos={openEntry.unscoredPhotos}
          />
          <VisitAnswers visitDocument={openEntry.unscoredDocument} />
        </Dialog>
      )}
    </Card>
  );
}

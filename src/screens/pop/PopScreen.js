import { SectionTitle } from '../../components';
import {
  ComplianceCard,
  TaskProvider,
  TaskScreen,
  useDocumentSelector,
  useTaskCompletion,
} from '../../components/tasks';
import { findOpenMaterial, summarizePop } from '../../domain/checklistProgress';
import { getPopProblem } from '../../domain/tasks';
import { MaterialCard } from './MaterialCard';

function PopChecklist() {
  const visitDocument = useDocumentSelector(current => current);
  const completion = useTaskCompletion(findOpenMaterial(visitDocument)?.id);
  return (
    <TaskScreen
      title="POP"
      problem={getPopProblem(visitDocument)}
      completion={completion}
    >
      <ComplianceCard
        title="POP compliance"
        progressLabel="materials checked"
        summarize={summarizePop}
      />
      <SectionTitle title="Expected materials" />
      {visitDocument.configSnapshot.popMaterials.map(material => (
        <MaterialCard
          key={material.id}
          material={material}
          areErrorsShown={completion.areErrorsShown}
          {...completion.getCardProps(material.id)}
        />
      ))}
    </TaskScreen>
  );
}

export function PopScreen({ route }) {
  return (
    <TaskProvider visitId={route.params.visitId}>
      <PopChecklist />
    </TaskProvider>
  );
}

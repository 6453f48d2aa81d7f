import { importKinds, kindLabels, type ImportKind } from '@fsc/domain/transfers/kinds';
import { describeProgress, type Progress } from '@fsc/domain/transfers/report';
import { counted } from '@fsc/domain/words';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { ConnectionNotice } from '../admin/connection-notice';
import { Banner } from '../kit/banner';
import { Button } from '../kit/button';
import { Cell, Group } from '../kit/group';
import { Inline } from '../kit/layout';
import { ProgressBar } from '../kit/progress-bar';
import { Loading } from '../kit/states';
import { Detail } from '../kit/text';
import { NotFoundScreen } from '../shell/not-found-screen';
import { Screen } from '../shell/screen';
import { useGoBack } from '../shell/use-go-back';
import { ColumnMatches } from './column-matches';
import { FileQuestions } from './file-questions';
import { ErrorList, PasswordList, RowList } from './findings';
import { ImportGuide } from './import-guide';
import { useImport, type ImportFlow } from './use-import';

type Stage = 'choosing' | 'answering' | 'refused' | 'up to date' | 'ready' | 'saved';

function stageOf({ report, isChecked, file, refusal }: ImportFlow): Stage {
  const canRetry = file && refusal && refusal.status >= 500;
  if (!report) return canRetry ? 'answering' : 'choosing';
  if (report.saved) return 'saved';

  const needsSheet = report.sheets.length > 1 && !report.sheet;
  const hasQuestions = report.missingColumns.length > 0 || report.needsDateOrder || needsSheet;
  if (hasQuestions || !isChecked) return 'answering';
  if (report.errorCount > 0) return 'refused';
  return report.created + report.updated > 0 ? 'ready' : 'up to date';
}

const banners: Partial<Record<Stage, ComponentProps<typeof Banner>>> = {
  answering: { text: 'Say how to read this file, then check it again.' },
  refused: { tone: 'danger', text: 'Nothing was imported. Correct these errors in the file.' },
  'up to date': { tone: 'success', text: 'This file holds nothing new.' },
  ready: { tone: 'success', text: 'No errors. Nothing is saved until you import.' },
  saved: { tone: 'success', text: 'Imported.' },
};

function Working({ progress }: { progress: Progress }): ReactNode {
  const { done, total } = progress;
  if (!total) return <Loading label={done ? describeProgress(progress) : 'Sending the file'} />;
  return (
    <Group>
      <Cell>
        <Inline>
          <ProgressBar
            label="Import"
            caption={describeProgress(progress)}
            fraction={done / total}
          />
        </Inline>
        <Detail>Keep this screen open.</Detail>
      </Cell>
    </Group>
  );
}

function ImportSteps({ kind, flow }: { kind: ImportKind; flow: ImportFlow }): ReactNode {
  const { report, refusal } = flow;
  const stage = stageOf(flow);
  const banner = refusal ? ({ tone: 'danger', text: refusal.detail } as const) : banners[stage];

  return (
    <>
      <ConnectionNotice />
      {banner && <Banner {...banner} />}
      {stage === 'choosing' && <ImportGuide kind={kind} />}
      {stage !== 'choosing' && stage !== 'saved' && <FileQuestions flow={flow} />}
      {report && stage === 'refused' && <ErrorList kind={kind} report={report} />}
      {report && stage !== 'saved' && <ColumnMatches kind={kind} flow={flow} report={report} />}
      {report && <PasswordList report={report} />}
      {report && stage !== 'answering' && <RowList report={report} />}
    </>
  );
}

function MainButton({ flow }: { flow: ImportFlow }): ReactNode {
  const goBack = useGoBack();
  const { created = 0, updated = 0 } = flow.report ?? {};
  const actions: Record<Stage, { label: string; onPress: () => unknown }> = {
    choosing: { label: 'Choose a file', onPress: () => void flow.chooseFile() },
    answering: { label: 'Check again', onPress: flow.check },
    refused: {
      label: 'Choose the corrected file',
      onPress: () => void flow.chooseFile(flow.options),
    },
    'up to date': { label: 'Done', onPress: goBack },
    ready: { label: `Import ${counted(created + updated, 'row')}`, onPress: flow.save },
    saved: { label: 'Done', onPress: goBack },
  };
  return <Button look="main" {...actions[stageOf(flow)]} />;
}

function ImportOfKind({ kind }: { kind: ImportKind }): ReactNode {
  const flow = useImport(kind);
  const { progress } = flow;
  return (
    <Screen
      title={`Import ${kindLabels[kind].toLowerCase()}`}
      subtitle="From a CSV or Excel (.xlsx) file"
      footer={!progress && <MainButton flow={flow} />}
    >
      {progress ? <Working progress={progress} /> : <ImportSteps kind={kind} flow={flow} />}
    </Screen>
  );
}

export function ImportScreen(): ReactNode {
  const params = useLocalSearchParams<{ kind: string }>();
  const kind = importKinds.find((name) => name === params.kind);
  return kind ? <ImportOfKind key={kind} kind={kind} /> : <NotFoundScreen />;
}

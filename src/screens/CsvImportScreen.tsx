import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CsvCounts } from '../components/csv/CsvCounts';
import { CsvFailure } from '../components/csv/CsvFailure';
import { CsvIntroduction } from '../components/csv/CsvIntroduction';
import { CsvPreview } from '../components/csv/CsvPreview';
import { TransferProgress } from '../components/transfer/TransferProgress';
import { TransferResult } from '../components/transfer/TransferResult';
import type { ButtonProps } from '../components/ui/Button';
import { useImportCsv, usePickCsvFile } from '../hooks/useCsv';
import { useToast } from '../hooks/useToast';
import type { StackScreenProps } from '../navigation/routes';
import { playHaptic } from '../platform/haptics';
import type { CsvFile } from '../services/csv/pickCsvFile';
import type { CsvImportPlan, ShopChoices } from '../services/csv/planCsvImport';

export function CsvImportScreen({ navigation }: StackScreenProps<'CsvImport'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const pickMutation = usePickCsvFile();
  const importMutation = useImportCsv();
  // The file outlasts a cancelled picker, and the choices also apply to a corrected file.
  const [file, setFile] = useState<CsvFile | null>(null);
  const [shopChoices, setShopChoices] = useState<ShopChoices>(new Map());
  const screenTitle = t('csv.importTitle');

  function chooseFile(): void {
    // The system picker rejects a second call while it is open.
    if (pickMutation.isPending) return;
    if (pickMutation.isError) setFile(null);
    pickMutation.mutate(undefined, {
      onSuccess: (pickedFile) => setFile((previousFile) => pickedFile ?? previousFile),
    });
  }

  function importPlan(plan: CsvImportPlan): void {
    importMutation.mutate(plan, {
      onSuccess: () => playHaptic('success'),
      onError: () => showToast(t('csv.preview.importFailed'), 'error'),
    });
  }

  const chooseAction: ButtonProps = {
    icon: 'folder-open',
    label: t(pickMutation.isError ? 'settings.transfer.chooseOtherFile' : 'csv.chooseFile'),
    isBusy: pickMutation.isPending,
    onPress: chooseFile,
  };

  if (importMutation.isPending) {
    return (
      <TransferProgress
        screenTitle={screenTitle}
        title={t('csv.importing')}
        fraction={importMutation.fraction ?? 0}
      />
    );
  }
  if (pickMutation.isPending && pickMutation.fraction !== null) {
    return (
      <TransferProgress
        canLeave
        screenTitle={screenTitle}
        title={t('csv.reading')}
        fraction={pickMutation.fraction}
      />
    );
  }
  if (pickMutation.isError) return <CsvFailure error={pickMutation.error} action={chooseAction} />;
  if (!file) return <CsvIntroduction action={chooseAction} />;
  if (importMutation.isSuccess) {
    return (
      <TransferResult
        screenTitle={screenTitle}
        title={t('csv.resultTitle', { count: importMutation.data })}
        onOpenHome={() => navigation.popTo('Tabs', { screen: 'Home' })}
      >
        <CsvCounts file={file} plan={importMutation.variables} />
      </TransferResult>
    );
  }
  return (
    <CsvPreview
      key={file.id}
      file={file}
      shopChoices={shopChoices}
      onShopChoicesChange={setShopChoices}
      onChooseFile={chooseFile}
      onImport={importPlan}
    />
  );
}

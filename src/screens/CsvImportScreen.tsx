import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CsvFailure } from '../components/csv/CsvFailure';
import { CsvImportResult } from '../components/csv/CsvImportResult';
import { CsvIntroduction } from '../components/csv/CsvIntroduction';
import { CsvPreview } from '../components/csv/CsvPreview';
import { TransferLayout } from '../components/transfer/TransferLayout';
import { TransferProgress } from '../components/transfer/TransferProgress';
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
  const title = t('csv.importTitle');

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

  if (importMutation.isPending) {
    return (
      <TransferLayout title={title} isBusy>
        <TransferProgress title={t('csv.importing')} fraction={importMutation.fraction ?? 0} />
      </TransferLayout>
    );
  }
  if (pickMutation.isPending && pickMutation.fraction !== null) {
    return (
      <TransferLayout title={title}>
        <TransferProgress title={t('csv.reading')} fraction={pickMutation.fraction} />
      </TransferLayout>
    );
  }
  if (pickMutation.isError || !file) {
    const chooseAction: ButtonProps = {
      icon: 'folder-open',
      label: t(pickMutation.isError ? 'csv.chooseOtherFile' : 'csv.chooseFile'),
      isBusy: pickMutation.isPending,
      onPress: chooseFile,
    };
    return (
      <TransferLayout title={title} actions={[chooseAction]}>
        {pickMutation.isError ? <CsvFailure error={pickMutation.error} /> : <CsvIntroduction />}
      </TransferLayout>
    );
  }
  if (importMutation.isSuccess) {
    return (
      <CsvImportResult
        file={file}
        plan={importMutation.variables}
        addedCount={importMutation.data}
        onOpenHome={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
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

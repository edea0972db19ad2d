import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_MENU_NAME_LENGTH } from '../../domain/bowlRecord';
import { useShopPrefill } from '../../hooks/editor/useShopPrefill';
import type { EditorSession } from '../../services/editor/editorSession';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { BowlTextField } from './BowlTextField';
import { FormSection } from './FormSection';
import { ServedAtField } from './ServedAtField';
import { ShopField } from './ShopField';

/** The shop, the time and the ticket. */
export function VisitSections({ session }: { session: EditorSession }): ReactElement {
  const { t } = useTranslation();
  const { origin, revision, prefillFromShop } = useShopPrefill(session);
  return (
    <>
      <View className="gap-2">
        {origin === 'draft' && <Notice icon="history" message={t('editor.draftRestored')} />}
        <ShopField origin={origin} onShopChange={prefillFromShop} />
        <ServedAtField />
      </View>
      <FormSection title={t('bowl.sections.ticket')}>
        <View className="flex-row gap-3">
          <BowlTextField
            name="menuName"
            revision={revision}
            lengthLimit={MAX_MENU_NAME_LENGTH}
            enterKeyHint="done"
            className="flex-[3]"
          />
          <BowlTextField
            name="priceYen"
            revision={revision}
            labelAccessory={
              <AppText variant="label" color="placeholder">
                {t('editor.priceUnit')}
              </AppText>
            }
            placeholder={t('editor.pricePlaceholder')}
            inputMode="numeric"
            className="flex-[2]"
          />
        </View>
      </FormSection>
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type BowlFormValues, createNewBowlValues, PREFILL_FIELDS } from '../../domain/bowlForm';
import type { BowlRecord } from '../../domain/bowlRecord';
import type { EditorSession } from '../../services/editor/editorSession';
import { findLastBowl, type ValueOrigin } from '../../services/editor/loadEditorState';
import { useServiceContext } from '../useServiceContext';

interface ShopPrefill {
  origin: ValueOrigin;
  /** Increases with each prefill, so that uncontrolled inputs can replace their text. */
  revision: number;
  /** Does nothing while a saved record is edited. */
  prefillFromShop: (shopId: string) => Promise<void>;
}

export function useShopPrefill({ initialState, isFieldEdited }: EditorSession): ShopPrefill {
  const { t } = useTranslation();
  const context = useServiceContext();
  const { getValues, setValue } = useFormContext<BowlFormValues>();
  const [origin, setOrigin] = useState(initialState.origin);
  const [revision, setRevision] = useState(0);
  const lookup = useMutation({ mutationFn: (shopId: string) => findLastBowl(context, shopId) });

  /** Without `lastBowl`, the defaults replace whatever the previous shop had filled in. */
  function applyPrefill(shopId: string, lastBowl: BowlRecord | null): void {
    const values = createNewBowlValues(shopId, lastBowl, t('bowl.defaultMenuName'));
    for (const field of PREFILL_FIELDS) {
      if (!isFieldEdited(field)) setValue(field, values[field], { shouldValidate: true });
    }
    setOrigin(lastBowl ? 'lastBowl' : 'defaults');
    setRevision((previous) => previous + 1);
  }

  async function prefillFromShop(shopId: string): Promise<void> {
    if (initialState.savedRecord) return;
    const lastBowl = await lookup.mutateAsync(shopId).catch(() => null);
    if (getValues('shopId') === shopId) applyPrefill(shopId, lastBowl);
  }

  return { origin, revision, prefillFromShop };
}

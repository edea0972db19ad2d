import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageHeading } from '../components/page/PageHeading';
import { PageLayout } from '../components/page/PageLayout';
import { LinkRow } from '../components/settings/LinkRow';
import { AppText } from '../components/ui/AppText';
import { ListGroup } from '../components/ui/ListGroup';

const SHOP_DATA_SOURCES = [
  { owner: '417-72KI', repository: 'JiroTravelersMap-Contents' },
  { owner: 'kohyalab', repository: 'jirolianmap' },
  { owner: 'aiandrox', repository: 'ramen-in-cho' },
  { owner: 'RamenJiro-vocational-school', repository: 'ramen-jiro-web' },
  { owner: 'choko510', repository: 'jirotter' },
];

const FONTS = [
  {
    title: 'Dela Gothic One',
    detail: '© 2020 The Dela Gothic Project Authors\nSIL Open Font License 1.1',
    url: 'https://github.com/syakuzen/DelaGothic',
  },
  {
    title: 'Onest',
    detail: '© 2021 The Onest Project Authors\nSIL Open Font License 1.1',
    url: 'https://github.com/googlefonts/onest',
  },
  {
    title: 'Material Icons',
    detail: '© Google\nApache License 2.0',
    url: 'https://github.com/google/material-design-icons',
  },
];

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'about.credits' });
  return (
    <PageLayout title={t('title')}>
      <PageHeading title={t('heading')} message={t('summary')} />
      <ListGroup title={t('shopData')}>
        {SHOP_DATA_SOURCES.map(({ owner, repository }) => (
          <LinkRow
            key={repository}
            icon="storefront"
            title={repository}
            detail={owner}
            url={`https://github.com/${owner}/${repository}`}
          />
        ))}
      </ListGroup>
      <AppText variant="label" color="secondary" className="-mt-1 mb-2 px-1">
        {t('accuracy')}
      </AppText>
      <ListGroup title={t('fonts')}>
        {FONTS.map((font) => (
          <LinkRow key={font.title} icon="text-fields" {...font} />
        ))}
      </ListGroup>
    </PageLayout>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DescriptionRow } from '../common/DescriptionRow';
import { EmptyView } from '../common/EmptyView';
import { RowGroup } from '../common/RowGroup';
import { RouteArtwork } from '../route/RouteArtwork';

const NOTES = [
  { name: 'private', icon: 'lock-closed-outline' },
  { name: 'score', icon: 'pulse' },
  { name: 'leaderboards', icon: 'podium-outline' },
] as const;

export function ImportIntroduction(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <EmptyView
        artwork={<RouteArtwork />}
        title={t('gpxImport.heading')}
        message={t('gpxImport.message')}
      />
      <RowGroup>
        {NOTES.map(({ name, icon }) => (
          <DescriptionRow
            key={name}
            icon={icon}
            iconColor="secondaryText"
            title={t(`gpxImport.notes.${name}.title`)}
            description={t(`gpxImport.notes.${name}.description`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

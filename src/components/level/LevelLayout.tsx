import Check from 'lucide-react-native/icons/check';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {LevelStore} from '../../hooks/useLevel';
import {useSampleSelector} from '../../hooks/useSampleStore';
import {useColors} from '../../theme/useColors';
import {Chip} from '../common/Chip';
import {InstrumentLayout} from '../common/InstrumentLayout';

interface LevelLayoutProps {
  levelStore: LevelStore;
  instrument: ReactNode;
  cards: ReactNode;
  footer: ReactNode;
}

/** Turns green while the phone is level, without re-rendering its content. */
export function LevelLayout({
  levelStore,
  ...content
}: LevelLayoutProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const isLevel =
    useSampleSelector(levelStore, reading => reading.isLevel) ?? false;
  return (
    <InstrumentLayout
      title={t('common.tabs.Level')}
      accessory={
        isLevel && (
          <Chip
            text={t('level.isLevel')}
            leading={<Check size={16} color={colors.onDark} />}
          />
        )
      }
      highlight={{gradient: 'level', isActive: isLevel}}
      {...content}
    />
  );
}

import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption, Text, Touchable } from '@/components/atoms';
import { Section } from '@/components/molecules';
import { formatBytes, joinDetails } from '@/utils/format';
import { getShareLabel, ShareBar } from './ShareBar';
import { useStyles } from './styles';
import { YearTabs } from './YearTabs';

function ShareFigures({ name, share: { totalBytes, recoverableBytes } }) {
  const { t } = useTranslation();
  const figures = joinDetails([
    formatBytes(totalBytes),
    t('reports.recoverableSize', { size: formatBytes(recoverableBytes) }),
  ]);
  return (
    <Caption>
      <Text variant="captionStrong">{name}</Text> · {figures}
    </Caption>
  );
}

function YearChart({ year, months }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxBytes = months.reduce(
    (max, share) => Math.max(max, share.totalBytes),
    0,
  );
  const [activeMonth, setActiveMonth] = useState(() =>
    months.findIndex(share => share.totalBytes === maxBytes),
  );
  const formatMonth = month =>
    moment({ year, month }).format(t('format.month'));
  return (
    <>
      <ShareFigures
        name={formatMonth(activeMonth)}
        share={months[activeMonth]}
      />
      <View
        role="radiogroup"
        aria-label={t('reports.byMonth')}
        style={styles.months}
      >
        {months.map((share, month) => {
          const isActive = month === activeMonth;
          return (
            <Touchable
              key={month}
              role="radio"
              aria-checked={isActive}
              label={getShareLabel(formatMonth(month), share, t)}
              onPress={() => setActiveMonth(month)}
              style={styles.month}
            >
              <View style={[styles.monthTrack, isActive && styles.activeMonth]}>
                <ShareBar isVertical share={share} maxBytes={maxBytes} />
              </View>
              <Text
                variant="cell"
                color={isActive ? 'background' : 'textMuted'}
                isCentered
                style={isActive && styles.activeMonthLabel}
              >
                {moment.months(month)[0]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

export function MonthChart({ years, undated }) {
  const { t } = useTranslation();
  const [chosenYear, setChosenYear] = useState(null);
  const activeShare =
    years.find(({ year }) => year === chosenYear) ?? years[years.length - 1];
  return (
    <Section variant="title" title={t('reports.byMonth')}>
      {years.length > 1 && (
        <YearTabs
          years={years}
          activeYear={activeShare.year}
          onSelect={setChosenYear}
        />
      )}
      {activeShare && (
        <YearChart
          key={activeShare.year}
          year={activeShare.year}
          months={activeShare.months}
        />
      )}
      {undated.totalBytes > 0 && (
        <ShareFigures name={t('format.noDate')} share={undated} />
      )}
    </Section>
  );
}

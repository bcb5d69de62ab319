import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createSymptomSeries } from '../../utils/diary/severityChart';
import { getRowType } from '../../utils/listSections';
import { Button, useListProps } from '../common';
import EntrySummary from './EntrySummary';
import SeverityChart from './SeverityChart';

const INITIAL_CHART_COUNT = 3;

const createRows = (entries, maxChartCount) => {
  const seriesList = createSymptomSeries(entries);
  const count = seriesList.length - maxChartCount;
  return [
    ...seriesList
      .slice(0, maxChartCount)
      .map(series => ({ id: `chart:${series.key}`, type: 'chart', series })),
    ...(count > 0 ? [{ id: 'moreCharts', type: 'moreCharts', count }] : []),
    ...entries.map(entry => ({ id: entry.id, type: 'entry', entry })),
  ];
};

/** The charts and large-text entries that staff see. Other props go to FlashList. */
const ShareSummaryList = ({ entries, range, ...flashListProps }) => {
  const { t } = useTranslation();
  const listProps = useListProps({ hasFooter: true });
  const [maxChartCount, setMaxChartCount] = useState(INITIAL_CHART_COUNT);
  const rows = useMemo(
    () => createRows(entries, maxChartCount),
    [entries, maxChartCount],
  );

  const renderRow = ({ item: { series, entry, count } }) => {
    if (entry) {
      return <EntrySummary entry={entry} />;
    }
    return series ? (
      <SeverityChart series={series} range={range} />
    ) : (
      <Button
        variant="outline"
        label={t('diary.share.moreCharts', { count })}
        onPress={() => setMaxChartCount(Infinity)}
      />
    );
  };

  return (
    <FlashList
      {...listProps}
      {...flashListProps}
      data={rows}
      keyExtractor={row => row.id}
      getItemType={getRowType}
      renderItem={renderRow}
    />
  );
};

export default ShareSummaryList;

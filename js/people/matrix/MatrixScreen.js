import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Chip} from '../../controls/Chip';
import {Dropdown} from '../../controls/Dropdown';
import {EmptyState} from '../../controls/EmptyState';
import {useMeasuredWidth} from '../../controls/MeasuredWidth';
import {SearchBox} from '../../controls/SearchBox';
import {TileRow} from '../../controls/TileRow';
import {PagedList} from '../../form/PagedList';
import {translateDefinition} from '../../locale/Locale';
import {typeOf} from '../../records/definitions/Definitions';
import {optionLabel} from '../../records/definitions/Describe';
import {LabScreen} from '../../shell/LabScreen';
import {Slot} from '../../shell/Parts';
import {SectionDropdown, useSections} from '../../shell/SectionSwitch';
import {useLabState} from '../../store/LabContext';
import {useLabPages} from '../../store/LabQuery';
import {space} from '../../theme/Theme';
import {STATUS_TONES, statusChip} from '../Coverage';
import {AUTHORIZATION} from '../PersonStanding';
import {matrixPage} from './Matrix';
import {MatrixRow} from './MatrixRow';
import {StaffHeader, StaffPager} from './StaffHeader';

const ACTIVITY = typeOf(AUTHORIZATION).fieldsByKey.activity;
const COLUMN_WIDTH = 56;

/** As many of `total` columns as fit, `from` one `to` another. */
function useColumns(total) {
  const {fontScale} = useWindowDimensions();
  const [width, onLayout] = useMeasuredWidth();
  const [wanted, setWanted] = useState(0);
  const count = Math.min(total, Math.floor(width / (COLUMN_WIDTH * Math.max(1, fontScale))));
  const from = Math.max(0, Math.min(wanted, total - count));
  return {from, to: from + count, total, onLayout, onTurn: (step) => setWanted(from + step * count)};
}

function Legend({rows}) {
  const isUsed = (status) => rows.some(({cells}) => cells.some((cell) => cell.status === status));
  return (
    <View style={styles.legend}>
      {Object.keys(STATUS_TONES)
        .filter((status) => status !== 'partly' || isUsed(status))
        .map((status) => (
          <Chip key={status} {...statusChip(status)} />
        ))}
    </View>
  );
}

/** Route `StaffMatrix`. */
export function MatrixScreen() {
  const {t} = useTranslation();
  const hasTests = useLabState((state) => state.counts.test_menu > 0);
  const hasGroups = useLabState((state) => state.counts.device_group > 0);
  const [query, setQuery] = useState('');
  const [by, setBy] = useState(hasTests ? 'test' : 'device');
  const [activity, setActivity] = useState('perform_test');
  const sections = useSections();
  const section = sections?.mine;
  const view = {by, activity, section, query};
  const pages = useLabPages(
    (lab, isReady, asked, cursor) => (isReady ? lab.read((scope) => matrixPage(scope, asked, cursor)) : {}),
    [Boolean(sections), view],
  );
  const {staff = [], items: rows, hasWork} = pages;
  const {onLayout, ...columns} = useColumns(staff.length);
  const inView = (items) => items.slice(columns.from, columns.to);
  const drawRow = (row) => <MatrixRow {...row} staff={inView(staff)} cells={inView(row.cells)} />;

  return (
    <LabScreen
      title={t('people.matrix.title')}
      subtitle={t('people.matrix.subtitle')}
      actions={rows?.length > 0 && <Slot name="matrix.actions" view={view} />}
      scroll={false}
      footer={rows?.length > 0 && columns.to > 0 && inView(staff).length < staff.length && <StaffPager {...columns} />}
      top={
        <>
          {hasWork && <SearchBox value={query} onChangeText={setQuery} placeholder={t('people.matrix.search')} />}
          <TileRow>
            <SectionDropdown sections={sections} />
            <Dropdown
              label={translateDefinition(ACTIVITY.label)}
              options={ACTIVITY.options.map((value) => ({value, label: optionLabel(ACTIVITY, value)}))}
              value={activity}
              onChange={setActivity}
            />
            <Dropdown
              label={t('people.matrix.rows')}
              options={['test', 'device', ...(hasGroups ? ['group'] : []), 'scope'].map((value) => ({
                value,
                label: t(`people.matrix.by.${value}`),
              }))}
              value={by}
              onChange={setBy}
            />
          </TileRow>
          <StaffHeader staff={rows?.length > 0 ? inView(staff) : []} onLayout={onLayout} />
        </>
      }>
      <PagedList
        pages={pages}
        keyOf={({id}) => id}
        header={rows?.length > 0 && <Legend rows={rows} />}
        drawItem={drawRow}
        empty={
          hasWork ? (
            <EmptyState icon="magnify" title={t('controls.noMatch', {query})} message={t('people.matrix.noMatch')} />
          ) : (
            <EmptyState
              icon="table-account"
              title={t('people.matrix.empty')}
              message={t(`people.matrix.emptyHint.${by}`)}
            />
          )
        }
      />
    </LabScreen>
  );
}

const styles = StyleSheet.create({
  legend: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
});

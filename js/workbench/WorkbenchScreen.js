import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../controls/IconButton';
import {Loading} from '../controls/Loading';
import {formatWeekday} from '../locale/Formats';
import {useGo} from '../shell/Go';
import {LabScreen} from '../shell/LabScreen';
import {Later} from '../shell/Later';
import {Slot} from '../shell/Parts';
import {SectionSwitch, useSections} from '../shell/SectionSwitch';
import {useLab, useLabState, useToday} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {space} from '../theme/Theme';
import {joinParts} from '../utilities/Text';
import {AddSheet} from './AddSheet';
import {loadWorkbench} from './Boards';
import {ClockBanner} from './ClockBanner';
import {DueBoard} from './DueBoard';
import {FailureBoards} from './FailureBoards';
import {FirstSteps} from './FirstSteps';
import {OtherSections} from './OtherSections';
import {PhoneBanners} from './PhoneBanners';

function TodayBoard(board) {
  const {t} = useTranslation();
  const {done, total} = board;
  return (
    <DueBoard
      list="today"
      {...board}
      aside={total > 0 && t('controls.doneOf', {done, total})}
      progress={total > 0 && done / total}
    />
  );
}

const MySection = () => <SectionSwitch sections={useSections()} />;

function Boards() {
  const lists = useLabQuery(loadWorkbench);
  if (!lists) {
    return <Loading />;
  }
  const {alarms, unfit, today, overdue, expiring, elsewhere} = lists;
  return (
    <View style={styles.columns}>
      <View style={styles.column}>
        <FailureBoards alarms={alarms} unfit={unfit} />
        <OtherSections elsewhere={elsewhere} />
        <Slot name="workbench.news" />
        <PhoneBanners />
        <Slot name="workbench.banners" />
        <TodayBoard {...today} />
      </View>
      <View style={styles.column}>
        <DueBoard list="overdue" {...overdue} />
        <FirstSteps />
        <Later>
          <Slot name="workbench.attention" />
          <DueBoard list="expiring" {...expiring} />
          <Slot name="workbench.boards" />
        </Later>
      </View>
    </View>
  );
}

export function WorkbenchScreen({navigation}) {
  const {t} = useTranslation();
  const go = useGo();
  const {notifier} = useLab().device;
  const department = useLabState((state) => state.settings.department);
  const today = useToday();
  const [isAdding, setAdding] = useState(false);

  useEffect(
    () => notifier.onPress(() => navigation.navigate('Tabs', {screen: 'Workbench'}, {pop: true})),
    [notifier, navigation],
  );

  return (
    <LabScreen
      inTabs
      title={t('shell.tabs.Workbench')}
      subtitle={joinParts(department, formatWeekday(today).replace(/ /g, '\u00a0'))}
      actions={
        <IconButton
          icon="calendar-month-outline"
          label={t('workbench.upcoming.title')}
          {...go.link((way) => way.to('DueList', {list: 'upcoming'}))}
        />
      }
      fab={{label: t('workbench.add'), onPress: () => setAdding(true)}}>
      <MySection />
      <ClockBanner />
      <Boards />
      {isAdding && <AddSheet onClose={() => setAdding(false)} />}
    </LabScreen>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md},
  column: {flexGrow: 1, flexBasis: 340, maxWidth: '100%', gap: space.md},
});

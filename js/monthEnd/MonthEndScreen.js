import {useDeferredValue, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AidNote} from '../controls/AidNote';
import {Banner} from '../controls/Banner';
import {Board} from '../controls/Board';
import {Button} from '../controls/Button';
import {Card} from '../controls/Card';
import {EmptyState} from '../controls/EmptyState';
import {useFeedback} from '../controls/Feedback';
import {Grid} from '../controls/Grid';
import {useInViewFirst} from '../controls/InViewFirst';
import {ItemCard} from '../controls/ItemCard';
import {Loading} from '../controls/Loading';
import {LongBoard} from '../controls/LongBoard';
import {Text} from '../controls/Text';
import {MonthStepper} from '../environment/MonthStepper';
import {fewOf} from '../locale/Formats';
import {useGo} from '../shell/Go';
import {LabScreen} from '../shell/LabScreen';
import {Slot} from '../shell/Parts';
import {SectionSwitch, useSections} from '../shell/SectionSwitch';
import {useLab, useLabState, useReadOnly, useToday} from '../store/LabContext';
import {useSteadyLabQuery} from '../store/LabQuery';
import {addMonths, earliest, startOfMonth} from '../utilities/Dates';
import {joinParts} from '../utilities/Text';
import {needsLook, SHEETS_IN_VIEW} from './Listing';
import {SheetPicture} from './sheet/SheetView';
import {describeException, sheetChipOf, sheetKeyOf, sheetLogOf, sheetNameOf, sheetSignatureOf} from './Wording';

// Only sheets that are on the screen are signed together.
const MOST_AT_ONCE = 24;
const MONTHS_OFFERED = 60;

const idOf = ({kind, thing}) => `${kind.log} ${thing?.id}`;
const isRead = ({contents}) => Boolean(contents);

function SheetCard({sheet, ...link}) {
  const titles = sheet.contents.exceptions.map((exception) => describeException(exception).title);
  const chip = sheetChipOf(sheet);
  return (
    <ItemCard
      icon={sheet.kind.icon}
      title={sheetNameOf(sheet)}
      subtitle={joinParts(sheetLogOf(sheet), titles.length > 0 && fewOf(titles, 2))}
      caption={sheetSignatureOf(sheet)}
      tone={chip.tone}
      chip={chip}
      chevron
      {...link}
    />
  );
}

function CleanBoard({sheets, total, linkTo}) {
  const {t} = useTranslation();
  const {monthEnd, readOnly} = useLab();
  const {attempt, confirm, toast} = useFeedback();
  const {name} = useLabState((state) => state.operator);
  const count = sheets.length;
  const drawn = useInViewFirst(sheets, {height: 200, width: 300});

  async function signAll() {
    const question = {
      title: t('monthEnd.signThese', {count}),
      message: t('monthEnd.notice', {name}),
      confirmLabel: t('signOffs.sign'),
    };
    if ((await confirm(question)) && (await attempt(() => monthEnd.sign(sheets)))) {
      toast(t('monthEnd.signed', {count}));
    }
  }

  return (
    <Board title={t('monthEnd.clean')} aside={total}>
      <Grid minWidth={300}>
        {drawn.map((sheet) => (
          <Card key={idOf(sheet)} {...linkTo(sheet)}>
            <Text variant="label">{joinParts(sheetNameOf(sheet), sheetLogOf(sheet))}</Text>
            <SheetPicture sheet={sheet} size="small" />
          </Card>
        ))}
      </Grid>
      {!readOnly && <Button icon="file-sign" label={t('monthEnd.signThese', {count})} onPress={signAll} />}
    </Board>
  );
}

function SheetBoards({sheets}) {
  const {t} = useTranslation();
  const go = useGo();
  const readOnly = useReadOnly();
  const signed = sheets.filter(({isSigned}) => isSigned);
  const toLookAt = sheets.filter(needsLook);
  const clean = sheets.filter((sheet) => !sheet.isSigned && !toLookAt.includes(sheet));

  function queueFrom(sheet) {
    const among = clean.includes(sheet) ? clean : toLookAt;
    const place = among.indexOf(sheet);
    return sheet.isSigned || readOnly ? [sheet] : [...among.slice(place), ...among.slice(0, place)];
  }
  const linkTo = (sheet) => go.link((way) => way.to('MonthSheet', {sheets: queueFrom(sheet).map(sheetKeyOf)}));
  const drawSheet = (sheet) => <SheetCard key={idOf(sheet)} sheet={sheet} {...linkTo(sheet)} />;

  const isSettled = !sheets.some(({isDue}) => isDue);
  const isExcused = isSettled && signed.length < sheets.length;
  const progress = t('monthEnd.progress', {signed: signed.length, count: sheets.length});
  const areSorted = clean.every(isRead);

  return (
    <>
      <Banner
        tone={isExcused ? 'neutral' : isSettled ? 'done' : 'todo'}
        message={isExcused ? t('monthEnd.noneDue', {progress}) : progress}
      />
      {toLookAt.length > 0 && (
        <LongBoard title={t('monthEnd.toLookAt')} items={toLookAt} aside={null} drawItem={drawSheet} />
      )}
      {areSorted && clean.length > 0 && (
        <CleanBoard sheets={clean.slice(0, MOST_AT_ONCE)} total={clean.length} linkTo={linkTo} />
      )}
      {sheets.every(isRead) && signed.length > 0 && (
        <LongBoard title={t('monthEnd.signedTitle')} items={signed} drawItem={drawSheet} />
      )}
    </>
  );
}

/** It shows the sheets that fill the screen before it reads the rest. */
function useSheets(month, sections) {
  const key = sections && `${month} ${sections.mine}`;
  const [wholeKey, setWholeKey] = useState();
  const inView = key === wholeKey ? undefined : SHEETS_IN_VIEW;
  const answer = useSteadyLabQuery(
    async (lab) => sections && {key, sheets: await lab.monthEnd.sheets(month, sections.mine, {inView})},
    [key, inView],
  );
  const sheets = answer && answer.key === key ? answer.sheets : undefined;
  const isWhole = sheets?.every(isRead);
  const partlyDrawn = useDeferredValue(isWhole === false && key);
  useEffect(() => {
    if (partlyDrawn) {
      setWholeKey(partlyDrawn);
    }
  }, [partlyDrawn]);
  return {sheets, isWhole};
}

/** Route `MonthEnd`: `{month, sectionId}`. Left out, they are last month and the current operator's section. */
export function MonthEndScreen({route: {params}}) {
  const {t} = useTranslation();
  const last = addMonths(startOfMonth(useToday()), -1);
  const [month, setMonth] = useState(earliest(params.month, last));
  const [chosen, setChosen] = useState(params.sectionId && {mine: params.sectionId});
  const own = useSections();
  const sections = own && {...own, ...chosen, choose: (mine) => setChosen({mine})};
  const {sheets, isWhole} = useSheets(month, sections);

  return (
    <LabScreen
      title={t('monthEnd.title')}
      actions={sheets?.length > 0 && <Slot name="monthEnd.actions" month={month} sectionId={sections.mine} />}>
      <MonthStepper value={month} first={addMonths(last, -MONTHS_OFFERED)} last={last} onChange={setMonth} />
      <SectionSwitch sections={sections} />
      {sheets?.length === 0 && (
        <EmptyState icon="calendar-check-outline" title={t('monthEnd.empty')} message={t('monthEnd.emptyHint')} />
      )}
      {sheets?.length > 0 && <SheetBoards sheets={sheets} />}
      {isWhole ? <Slot name="monthEnd" month={month} /> : <Loading />}
      {sheets?.length > 0 && <AidNote />}
    </LabScreen>
  );
}

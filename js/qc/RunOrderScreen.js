import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../controls/Button';
import {Choices} from '../controls/Choices';
import {useFeedback} from '../controls/Feedback';
import {useTapOrder} from '../controls/TapOrder';
import {textOf} from '../records/definitions/Describe';
import {answerTicket, useGo} from '../shell/Go';
import {LabScreen} from '../shell/LabScreen';
import {useLab} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {groupBy} from '../utilities/Lists';
import {listOf} from '../utilities/Text';
import {analyteKeyOf} from './RunOrder';

/** Route `QcOrder`: `{deviceId}`. */
export function RunOrderScreen({route: {params}}) {
  const {t} = useTranslation();
  const lab = useLab();
  const go = useGo();
  const {attempt, toast} = useFeedback();
  const {series = [], byLevel: wasByLevel} = useLabQuery(() => lab.qc.runOrder(params.deviceId)) ?? {};
  const [byLevel = wasByLevel, setByLevel] = useState();
  const {ids, isChanged, boards} = useTapOrder(
    [...groupBy(series, analyteKeyOf)].map(([id, own]) => ({
      id,
      title: own[0].values.analyte,
      subtitle: listOf(own.map(({values}) => values.level)),
    })),
    t('qc.order', {returnObjects: true}),
  );

  async function save() {
    await lab.qc.setRunOrder(params.deviceId, {analytes: ids, byLevel});
    toast(t('common.saved'));
    go.back();
    answerTicket(params.ticket);
  }

  return (
    <LabScreen
      title={t('qc.order.title')}
      subtitle={series[0] && textOf(series[0], 'device')}
      footer={
        <Button
          label={t('common.save')}
          disabled={!isChanged && byLevel === wasByLevel}
          onPress={() => attempt(save)}
        />
      }>
      <Choices
        label={t('qc.order.title')}
        options={[
          {value: false, label: t('qc.order.byAnalyte')},
          {value: true, label: t('qc.order.byLevel')},
        ]}
        value={byLevel}
        onChange={setByLevel}
      />
      {boards}
    </LabScreen>
  );
}

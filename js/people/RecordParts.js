import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/Banner';
import {Button} from '../controls/Button';
import {ButtonRow} from '../controls/ButtonRow';
import {useFeedback} from '../controls/Feedback';
import {formatDay} from '../locale/Formats';
import {useGo} from '../shell/Go';
import {LinkCard} from '../shell/LinkCard';
import {useLab, useToday} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {addMonths} from '../utilities/Dates';
import {cautionsOf} from './Cautions';
import {AUTHORIZATION} from './PersonStanding';

export function CautionBanners({record}) {
  const {t} = useTranslation();
  return cautionsOf(record).map((key) => <Banner key={key} tone="warning" message={t(key)} />);
}

export function TermSuggestion({from, occasion, onChoose}) {
  const {t} = useTranslation();
  const months = occasion === 'initial' ? 6 : 12;
  const day = addMonths(from, months);
  const label = t('people.suggestNext', {months, day: formatDay(day)});
  return <Button kind="text" icon="calendar-plus" label={label} onPress={() => onChoose(day)} />;
}

export const NextAssessmentSuggestion = ({record: {day, values}, form}) =>
  !values.nextDue && (
    <TermSuggestion from={day} occasion={values.occasion} onChoose={(next) => form.change('nextDue', next)} />
  );

export function AuthorizeButton({record: {id, values}}) {
  const {t} = useTranslation();
  const go = useGo();
  const {person, test, device, group, scope, nextDue, outcome} = values;
  const grants = useLabQuery((lab) => lab.records.count({of: AUTHORIZATION, linkedTo: id}), [id]);
  const authorize = () =>
    go.add(AUTHORIZATION, {person, test, device, group, scope, validUntil: nextDue, basis: id}, go.open);
  return (
    outcome === 'competent' &&
    grants === 0 && (
      <Button kind="outlined" icon="account-check-outline" label={t('people.authorize')} onPress={authorize} />
    )
  );
}

export function AuthorizationButtons({record}) {
  const {t} = useTranslation();
  const lab = useLab();
  const go = useGo();
  const today = useToday();
  const {attempt, confirm, toast} = useFeedback();
  const {person, activity, test, device, group, scope, standing} = record.values;

  async function revoke() {
    const question = {
      title: t('people.revoke.question', {name: record.links.person.name}),
      message: t('people.revoke.message'),
      confirmLabel: t('people.revoke.button'),
      danger: true,
    };
    if (await confirm(question)) {
      await lab.records.update(record.id, {revokedOn: today});
      toast(t('people.revoke.done'));
    }
  }

  return (
    ['in_force', 'overridden', 'lapsed'].includes(standing) && (
      <ButtonRow>
        <Button kind="outlined" danger label={t('people.revoke.button')} onPress={() => attempt(revoke)} />
        <Button
          kind="outlined"
          label={t('people.renew')}
          onPress={() => go.add(record.type, {person, activity, test, device, group, scope}, go.open)}
        />
      </ButtonRow>
    )
  );
}

export function PersonLink({record}) {
  const {t} = useTranslation();
  const {id, name} = record.links.person;
  return <LinkCard to="Person" params={{id}} icon="account-outline" title={name} subtitle={t('people.pageHint')} />;
}

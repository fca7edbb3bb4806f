import {versionInForceOn} from '../../documents/DocumentQueries';
import {formatDay} from '../../locale/Formats';
import {t} from '../../locale/Locale';
import {latestAuthorizations} from '../../people/Authorizations';
import {mayPerform} from '../../people/Standing';
import {nameOf, nounOf, textOf} from '../../records/Describe';
import {daysBetween} from '../../utilities/Dates';
import {chip, lineOf, missing} from '../Lines';

export async function procedure(scope, {test, day}) {
  const {sop} = test.links;
  if (!sop) {
    return [missing('sopLink')];
  }
  const version = await versionInForceOn(scope, sop.id, day);
  if (!version) {
    return [missing('sopVersion', {name: nameOf(sop)})];
  }
  const since = t('trail.since', {day: textOf(version, 'publishedOn')});
  const title = t('trail.version', {code: sop.values.code, version: version.values.version});
  return [lineOf(version, [version.values.title ?? sop.values.title, since], {title, chip: chip('done', 'inForce')})];
}

export async function verification({records}, {test, day}) {
  const studies = await records.find({
    of: ['method.verification', 'method.validation'],
    linkedTo: test.id,
    period: {to: day},
  });
  const study = studies.find(({values}) => values.outcome !== 'in_progress' && !(values.approvedOn > day));
  return [
    study ? lineOf(study, [nameOf(study), formatDay(study.day)], {title: nounOf(study)}) : missing('verification'),
  ];
}

export async function authorized(scope, {test, day}) {
  const isWanted = (authorization) => mayPerform(authorization, test);
  const granted = await latestAuthorizations(scope, day, {isWanted, staffOnly: true});
  const lines = granted
    .filter(({values}) => values.current)
    .map((record) =>
      lineOf(record, [t('trail.since', {day: formatDay(record.day)})], {
        title: textOf(record, 'person'),
        chip: chip('done', 'authorized'),
      }),
    );
  return lines.length > 0 ? lines : [missing('authorized')];
}

export async function nearestEqa({records}, {test, day}) {
  const rounds = {of: ['eqa.round', 'eqa.alternative'], linkedTo: test.id};
  const distance = (round) => Math.abs(daysBetween(day, round.day));
  const [nearest] = [
    await records.latest({...rounds, period: {to: day}}),
    await records.latest({...rounds, period: {from: day}, oldestFirst: true}),
  ]
    .filter(Boolean)
    .sort((one, other) => distance(one) - distance(other));
  return [
    nearest
      ? lineOf(nearest, [nearest.values.provider, nearest.values.roundNo, formatDay(nearest.day)])
      : missing('eqa'),
  ];
}

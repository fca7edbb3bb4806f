import {useTranslation} from 'react-i18next';
import {Banner} from '../../controls/Banner';
import {Board} from '../../controls/Board';
import {Button} from '../../controls/Button';
import {ButtonRow} from '../../controls/ButtonRow';
import {Card} from '../../controls/Card';
import {OptionField} from '../../controls/OptionField';
import {useGo} from '../../shell/Go';
import {joinParts, sameNameKey} from '../../utilities/Text';
import {withColumn} from '../reader/Mapping';

const chosenPlace = (places, {place = ''}) => places.find(({name}) => sameNameKey(name) === sameNameKey(place));

/** What keeps a logger's readings from being judged, as `{key, params, parameter}`. */
export function placeObstacle(places, mapping) {
  const place = chosenPlace(places, mapping);
  if (!place) {
    return {key: 'import.refused.placeNeeded'};
  }
  const hasLimit = (parameter) => place.limits.some(({values}) => values.parameter === parameter);
  const parameter = ['temperature', 'humidity'].find((key) => mapping.columns[key] && !hasLimit(key));
  return parameter && {key: `import.problems.noLimit.${parameter}`, params: {place: place.name}, parameter};
}

export function PlaceBoard({places, mapping, onChange}) {
  const {t} = useTranslation();
  const go = useGo();
  const obstacle = placeObstacle(places, mapping);
  const choose = (place) => onChange({...mapping, place});
  const addLimit = (location, parameter) =>
    go.add('env_limit', {location, parameter}, (limit) => choose(limit.values.location));
  const rangeOf = ({values: {min, max, unit}}) => `${t('import.range', {from: min, to: max})} ${unit}`;
  return (
    <Board title={t('import.mapping.where')}>
      <Card tone={obstacle && 'todo'}>
        <OptionField
          required
          label={t('import.mapping.place')}
          options={places.map(({name, limits}) => ({
            value: name,
            label: name,
            detail: joinParts(...limits.map(rangeOf)),
          }))}
          value={chosenPlace(places, mapping)?.name}
          onChange={choose}
          sheet={{
            emptyText: t('import.mapping.noPlaces'),
            createLabel: t('import.mapping.addLimit'),
            onCreate: (typed) => addLimit(typed, mapping.columns.temperature ? 'temperature' : 'humidity'),
          }}
        />
        {obstacle?.parameter && (
          <>
            <Banner tone="warning" message={t(obstacle.key, obstacle.params)} />
            <ButtonRow>
              <Button
                kind="outlined"
                label={t('import.mapping.leaveOut')}
                onPress={() => onChange(withColumn(mapping, {key: obstacle.parameter}))}
              />
              <Button
                kind="outlined"
                label={t('import.mapping.addLimit')}
                onPress={() => addLimit(mapping.place, obstacle.parameter)}
              />
            </ButtonRow>
          </>
        )}
      </Card>
    </Board>
  );
}

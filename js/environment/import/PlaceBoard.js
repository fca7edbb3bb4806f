import {useTranslation} from 'react-i18next';
import {Banner} from '../../controls/Banner';
import {Board} from '../../controls/Board';
import {Button} from '../../controls/Button';
import {ButtonRow} from '../../controls/ButtonRow';
import {Card} from '../../controls/Card';
import {OptionField} from '../../controls/OptionField';
import {withColumn} from '../../import/reader/Mapping';
import {useGo} from '../../shell/Go';
import {useLabQuery} from '../../store/LabQuery';
import {joinParts} from '../../utilities/Text';
import {chosenPlace, needsPlace, placeObstacle, placesOf} from './Places';

export function PlaceBoard({mapping, onChange}) {
  const {t} = useTranslation();
  const go = useGo();
  const places = useLabQuery((lab) => lab.read(placesOf)) ?? [];
  if (!needsPlace(mapping)) {
    return null;
  }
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

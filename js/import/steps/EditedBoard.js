import {useTranslation} from 'react-i18next';
import {Button} from '../../controls/Button';
import {ButtonRow} from '../../controls/ButtonRow';
import {Card} from '../../controls/Card';
import {LongBoard} from '../../controls/LongBoard';
import {Text} from '../../controls/Text';
import {formatDay, formatTime} from '../../locale/Formats';
import {typeOf} from '../../records/definitions/Definitions';
import {nameOf, summaryOf} from '../../records/definitions/Describe';
import {useGo} from '../../shell/Go';
import {joinParts, listOf} from '../../utilities/Text';
import {isTakenAsNew, leftOutOf, withNewRows} from '../Edited';
import {labelOf} from '../reader/Formats';

/**
 * The rows that seem to be saved records, either `edited` since or `typed` at another time. Each is left out until the
 * user says that it is another event.
 */
export function EditedBoard({kind, preview: {mapping, moved, [kind]: items}, onChange}) {
  const {t} = useTranslation();
  const go = useGo();
  const leftOut = leftOutOf(mapping, items).map(({row}) => row);
  const movedIds = new Set(moved.map(({id}) => id));
  const moves = ({saved}) => movedIds.has(saved.id);

  function drawEdit({row, record, saved, differing = []}) {
    const isNew = isTakenAsNew(mapping, row);
    const title = joinParts(t('import.row', {number: row.number}), row.name);
    return (
      <Card
        key={title}
        label={t(`import.${kind}.row`, {row: title})}
        tone={isNew ? 'done' : kind === 'edited' ? 'todo' : moves({saved}) ? 'warning' : undefined}>
        <Text variant="label">{joinParts(title, t(isNew ? 'import.edited.added' : 'import.table.leftOut'))}</Text>
        <Text numberOfLines={4}>
          {t('import.edited.saved', {what: joinParts(nameOf(saved), summaryOf(saved), formatDay(saved.day))})}
        </Text>
        <Text variant="caption" muted>
          {t(moves({saved}) ? 'import.typed.moves' : `import.${kind}.differs`, {
            saved: formatTime(saved.occurredAt),
            inFile: formatTime(record.occurredAt),
            fields: listOf(differing.map((key) => labelOf(typeOf(saved.type).fieldsByKey[key]))),
          })}
        </Text>
        <ButtonRow>
          <Button
            kind="outlined"
            label={t(isNew ? 'import.mapping.leaveOut' : 'import.edited.add')}
            onPress={() => onChange(withNewRows(mapping, [row], !isNew))}
          />
          <Button kind="outlined" label={t('import.edited.open')} onPress={() => go.open(saved)} />
        </ButtonRow>
      </Card>
    );
  }

  return (
    <>
      <LongBoard
        title={t(`import.${kind}.title`)}
        items={[...items.filter(moves), ...items.filter((item) => !moves(item))]}
        drawItem={drawEdit}
      />
      {leftOut.length > 1 && (
        <Button
          kind="outlined"
          label={t('import.edited.addAll', {total: leftOut.length})}
          onPress={() => onChange(withNewRows(mapping, leftOut, true))}
        />
      )}
    </>
  );
}

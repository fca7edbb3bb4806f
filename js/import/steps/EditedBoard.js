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
import {isTakenAsNew, withNewRows} from '../Edited';
import {labelOf} from '../reader/Formats';

/**
 * The rows that seem to be saved records, either `edited` since or `typed` at another time. Each is left out until the
 * user says that it is another event.
 */
export function EditedBoard({kind, preview: {mapping, [kind]: items}, onChange}) {
  const {t} = useTranslation();
  const go = useGo();
  const leftOut = items.map(({row}) => row).filter((row) => !isTakenAsNew(mapping, row));

  function drawEdit({row, record, saved, differing = []}) {
    const isNew = isTakenAsNew(mapping, row);
    const title = joinParts(t('import.row', {number: row.number}), row.name);
    return (
      <Card
        key={title}
        label={t(`import.${kind}.row`, {row: title})}
        tone={isNew ? 'done' : kind === 'edited' ? 'todo' : undefined}>
        <Text variant="label">{joinParts(title, t(isNew ? 'import.edited.added' : 'import.table.leftOut'))}</Text>
        <Text numberOfLines={4}>
          {t('import.edited.saved', {what: joinParts(nameOf(saved), summaryOf(saved), formatDay(saved.day))})}
        </Text>
        <Text variant="caption" muted>
          {t(`import.${kind}.differs`, {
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
      <LongBoard title={t(`import.${kind}.title`)} items={items} drawItem={drawEdit} />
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

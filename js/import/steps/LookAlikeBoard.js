import {useTranslation} from 'react-i18next';
import {Board} from '../../controls/Board';
import {ItemCard} from '../../controls/ItemCard';
import {Text} from '../../controls/Text';
import {lookAlikeWords} from '../../form/LookAlike';
import {nameOf, summaryOf} from '../../records/definitions/Describe';
import {useGo} from '../../shell/Go';
import {joinParts} from '../../utilities/Text';

/** The rows that seem to repeat a saved record, which a tap opens, or an earlier row. */
export function LookAlikeBoard({lookAlikes: {first, total}}) {
  const {t} = useTranslation();
  const go = useGo();
  return (
    <Board
      title={t('form.lookAlike.rows')}
      aside={total > first.length ? t('import.firstOf', {shown: first.length, total}) : total}>
      <Text variant="caption" muted>
        {t('form.lookAlike.stillAdded', {count: total})}
      </Text>
      {first.map(({row, record, other}) => (
        <ItemCard
          key={row.number}
          tone="warning"
          title={joinParts(t('import.row', {number: row.number}), nameOf(record), summaryOf(record))}
          subtitle={t(other.row ? 'form.lookAlike.likeRow' : 'form.lookAlike.likeRecord', {
            ...lookAlikeWords(other.record),
            number: other.row?.number,
          })}
          chevron={!other.row}
          onPress={other.row ? undefined : () => go.open(other.record)}
        />
      ))}
    </Board>
  );
}

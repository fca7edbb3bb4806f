import {useTranslation} from 'react-i18next';
import {Board} from '../controls/Board';
import {ItemCard} from '../controls/ItemCard';
import {formatInstant} from '../locale/Formats';
import {textOf} from '../records/definitions/Describe';
import {joinParts} from '../utilities/Text';

export function ReadersBoard({readers}) {
  const {t} = useTranslation();
  const read = readers.filter(({readAt}) => readAt).length;
  return (
    readers.length > 0 && (
      <Board title={t('documents.reading.readBy')} aside={t('documents.reading.tally', {read, total: readers.length})}>
        {readers.map(({operator, readAt, signature}) => (
          <ItemCard
            key={operator.id}
            icon="account-outline"
            title={signature ?? operator.name}
            subtitle={readAt && formatInstant(readAt)}
            tone={readAt ? undefined : 'todo'}
            chip={
              readAt
                ? {tone: 'done', label: t('documents.reading.read')}
                : {tone: 'todo', label: t('documents.reading.notRead')}
            }
          />
        ))}
      </Board>
    )
  );
}

export function ReviewsBoard({reviews}) {
  const {t} = useTranslation();
  return (
    reviews.length > 0 && (
      <Board title={t('documents.reviews')} aside={reviews.length}>
        {reviews.map((review) => (
          <ItemCard
            key={review.id}
            icon="file-check-outline"
            title={t('documents.noChange')}
            subtitle={joinParts(textOf(review, 'operatorId'), textOf(review, 'occurredAt'))}
            caption={review.values.note}
          />
        ))}
      </Board>
    )
  );
}

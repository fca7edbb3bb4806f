import {useTranslation} from 'react-i18next';
import {Board} from '../controls/Board';
import {ItemCard} from '../controls/ItemCard';
import {textOf} from '../records/definitions/Describe';
import {joinParts} from '../utilities/Text';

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

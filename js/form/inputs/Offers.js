import {ChoiceTile} from '../../controls/ChoiceTile';
import {TileRow} from '../../controls/TileRow';
import {errorText} from '../../locale/Locale';

/** The answers that a problem offers, each one tap away. */
export function Offers({problem, onTake}) {
  return (
    problem?.offers && (
      <TileRow>
        {problem.offers.map((offer) => (
          <ChoiceTile key={offer.value} role="button" text={errorText(offer)} onPress={() => onTake(offer)} />
        ))}
      </TileRow>
    )
  );
}

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Board} from '../../controls/Board';
import {Card} from '../../controls/Card';
import {Choices} from '../../controls/Choices';
import {Field} from '../../controls/Field';
import {ItemCard} from '../../controls/ItemCard';
import {FieldInput} from '../../form/inputs/FieldInput';
import {typeOf} from '../../records/definitions/Definitions';
import {nameOf} from '../../records/definitions/Describe';
import {joinParts} from '../../utilities/Text';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

function GrowingBoard({title, items, cardOf, children}) {
  const {t} = useTranslation();
  const [most, setMost] = useState(FIRST_SHOWN);
  const more = {
    icon: 'chevron-down',
    label: t('import.names.more', {count: items.length - most}),
    onPress: () => setMost(most + MORE_SHOWN),
  };
  return (
    items.length > 0 && (
      <Board title={title} aside={items.length} action={items.length > most && more}>
        {children}
        {items.slice(0, most).map((item, index) => (
          <ItemCard key={index} {...cardOf(item)} />
        ))}
      </Board>
    )
  );
}

/** The keys of what must still be said about the documents that only their files tell of. */
export function openChoicesOf({unlisted}, {as, publishedOn, docType}) {
  const open = {
    as: unlisted.length > 0 && !as,
    publishedOn: as === 'inForce' && !publishedOn,
    docType: as !== 'none' && !docType && unlisted.some((one) => !one.docType),
  };
  return Object.keys(open).filter((key) => open[key]);
}

function NewDocumentChoices({matches, choices, hasTried, onChange}) {
  const {t} = useTranslation();
  const {as} = choices;
  const open = openChoicesOf(matches, choices);
  const problemOf = (key) => (hasTried && open.includes(key) ? {key: 'problems.required'} : undefined);
  const inputFor = (key, help) => (
    <FieldInput
      field={{...typeOf('document').fieldsByKey[key], required: true, help}}
      problem={problemOf(key)}
      value={choices[key]}
      onChange={(value) => onChange({...choices, [key]: value})}
    />
  );
  return (
    <Card tone={open.length > 0 ? 'todo' : undefined}>
      <Field label={t('import.files.addAs')} required error={problemOf('as') && t('problems.required')}>
        <Choices
          label={t('import.files.addAs')}
          options={['inForce', 'drafts', 'none'].map((value) => ({value, label: t(`import.files.as.${value}`)}))}
          value={as}
          onChange={(value) => onChange({...choices, as: value})}
        />
      </Field>
      {as === 'inForce' &&
        inputFor('publishedOn', matches.unlisted.some(({version}) => !version) && t('import.files.unversioned'))}
      {Boolean(as) &&
        as !== 'none' &&
        matches.unlisted.some(({docType}) => !docType) &&
        inputFor('docType', t('import.files.untyped'))}
    </Card>
  );
}

/** What is left over on either side comes first, and then what goes together. */
export function FileBoards({matches, ...choosing}) {
  const {t} = useTranslation();
  return (
    <>
      <GrowingBoard
        title={t('import.files.unlisted')}
        items={matches.unlisted}
        cardOf={({code, title, version}) => ({
          title: joinParts(code, title),
          subtitle: version ? t('documents.version', {version}) : t('import.files.noVersion'),
        })}>
        <NewDocumentChoices matches={matches} {...choosing} />
      </GrowingBoard>
      <GrowingBoard
        title={t('import.files.leftOver')}
        items={matches.leftOver}
        cardOf={({file, reason, document}) => ({
          tone: 'warning',
          title: file.name,
          subtitle: t(`import.files.why.${reason}`, {code: document?.values.code, version: document?.values.version}),
        })}
      />
      <GrowingBoard
        title={t('import.files.bare')}
        items={matches.bare}
        cardOf={(document) => ({title: nameOf(document), subtitle: document.values.versionName})}
      />
      <GrowingBoard
        title={t('import.files.matched')}
        items={matches.matched}
        cardOf={({document, files}) => ({
          icon: 'paperclip',
          title: nameOf(document),
          subtitle: files.map(({name}) => name).join('\n'),
        })}
      />
    </>
  );
}

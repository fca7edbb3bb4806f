const NO = '(no|nr|num|number|id|code|tag|ref)';
const THING = '(asset|equipment|device|instrument|analy[sz]er|inventory|item)';
const CALIBRATION = '(cal|calib|calibration|calibrated)';
const MAINTENANCE = '(maint|maintenance|maintained|service|serviced|ppm|pm)';
const EVERY = '(interval|cycle|frequency|period|every)( in)?( (day|week|month|year)s?)?';

/** Whole headings, with or without what they have in brackets. Earlier ones are preferred. */
const named = (...headings) => headings.map((heading) => new RegExp(`^(${heading})$`));

const lastDone = (work) =>
  named(`(date )?(of )?(last|latest|previous) ${work}( date| on)?`, `${work} (date|on)|date (of )?${work}`);

const assetNo = {
  key: 'assetNo',
  kind: 'text',
  required: true,
  headings: named(`asset( ${NO})*`, `${THING} ${NO}`, `id|tag|code|(id|tag) ${NO}`),
};
const location = {
  key: 'location',
  kind: 'text',
  headings: named('location|place', 'room|area|fridge|freezer|storage unit', 'section|department'),
};
const note = {key: 'note', kind: 'text', headings: named('(note|comment|remark)s?')};
const time = {key: 'time', kind: 'time', headings: named('time( of day| done)?')};

// Loggers pad their headings with serial numbers and channels, so theirs are matched by the words that they hold.
const NOT_A_READING =
  'dew|dewpt|dewpoint|alarm|limit|set|setpoint|target|range|bulb|heat index|batt|battery|units?|status|abs|absolute|co2|o2|level|signal|memory';
const ANOTHER_TIME = 'elapsed|duration|due|start|stop|(calibrat|expir|export|review|download|upload)[a-z]*';
const holding = (words, unless) => new RegExp(`^(?!.*\\b(${unless})\\b).*(${words})`);
const timing = (...words) => words.map((word) => holding(word, ANOTHER_TIME));
const measuring = (...words) => words.map((word) => holding(word, `${NOT_A_READING}|min|minimum|max|maximum`));
const extreme = (key, word) => ({
  key,
  kind: 'temperature',
  headings: [
    holding(`\\b${word}(imum)?\\b`, `${NOT_A_READING}|rh|humidity|time|elapsed|interval|duration|allowed|acceptable`),
  ],
});

/**
 * What each type of import reads. `kind` names a cell reader, and `headings` the columns to propose.
 * A `neverBlank` field may have no column, but where it has one, a blank cell is not filled in by guessing.
 */
export const FIELDS = {
  equipment: [
    assetNo,
    {
      key: 'name',
      kind: 'text',
      required: true,
      headings: named(`(${THING} )?name|name of ${THING}`, `${THING}|(${THING} )?description`),
    },
    {key: 'manufacturer', kind: 'text', headings: named('manufacturer|make|maker|brand|mfr')},
    {key: 'model', kind: 'text', headings: named(`model( ${NO}| name)?|make (and )?model`)},
    {key: 'serial', kind: 'text', headings: named(`serial( ${NO})?`, 's ?n')},
    {key: 'softwareVersion', kind: 'text', headings: named('(software|firmware|sw)( version)?')},
    location,
    {
      key: 'receivedOn',
      kind: 'day',
      headings: named('(date )?(received|delivered)( on| date)?|(delivery|receipt) date'),
    },
    {
      key: 'inServiceOn',
      kind: 'day',
      headings: named(
        '(date )?(in service|in use|installed|commissioned) (on|since|from|date)|date (in service|installed|commissioned)|(installation|install|commissioning) date',
      ),
    },
    {key: 'calibIntervalDays', kind: 'interval', headings: named(`${CALIBRATION} ${EVERY}`)},
    {key: 'lastCalibDate', kind: 'day', headings: lastDone(CALIBRATION)},
    {key: 'maintIntervalDays', kind: 'interval', headings: named(`${MAINTENANCE} ${EVERY}`)},
    {key: 'lastMaintDate', kind: 'day', headings: lastDone(MAINTENANCE)},
    {
      key: 'status',
      kind: 'inUse',
      headings: named(`(${THING} |current |operational )?(status|state)`, 'in (use|service)|active'),
    },
    {key: 'isPoct', kind: 'yesNo', headings: named('(is )?(poct|point of care)( device)?')},
    {key: 'qcCycleDays', kind: 'interval', headings: named(`qc ${EVERY}`)},
    note,
  ],
  environment: [
    {
      key: 'readAt',
      kind: 'instant',
      required: true,
      headings: timing('date ?(and )?time|time ?stamp|read at', '\\bdate\\b', '\\b(time|day)\\b'),
    },
    {...time, neverBlank: true, headings: timing('\\b(time|hour)\\b', '^(a ?m (or )?p ?m|shift|session)$')},
    {
      key: 'temperature',
      kind: 'temperature',
      headings: measuring(
        '\\bc(elsius)?\\b.*temp|temp.*\\bc(elsius)?\\b',
        '\\btemp|celsius|thermocouple',
        'fahrenheit|\\b[cf]$',
        '^(current|actual)( reading)?$',
      ),
    },
    {key: 'humidity', kind: 'percent', headings: measuring('\\bhum|\\br ?h\\b', '%')},
    extreme('minSeen', 'min'),
    extreme('maxSeen', 'max'),
    {...location, neverBlank: true},
    {key: 'correctiveNote', kind: 'text', headings: named('corrective( actions?| notes?)?( taken)?|actions?( taken)?')},
    note,
  ],
  maintenance: [
    assetNo,
    {
      key: 'occurredAt',
      kind: 'instant',
      required: true,
      headings: named(
        `date( and)?( time)?|occurred at|(${MAINTENANCE}|work|completion) date|date (of )?(${MAINTENANCE}|done|performed|completed|completion)|(done|performed|completed) (on|at|date)|when`,
      ),
    },
    time,
    {
      key: 'work',
      kind: 'text',
      headings: named(
        `(work|tasks?|${MAINTENANCE})( done| performed| carried out| description)?`,
        'description( of work)?|activity|details',
      ),
    },
    {key: 'plan', kind: 'text', headings: named(`(${MAINTENANCE} )?plan`)},
    {
      key: 'outcome',
      kind: 'outcome',
      neverBlank: true,
      headings: named(
        '((test|check|actual|final|overall|service|maintenance|pm) )?(outcome|results?)|pass (or )?fail(ed)?|p f',
        '((work|job|task|order|wo|pm|maintenance) )*status',
        '(done|completed?|passed|pass|ok)( y n| yes no)?',
      ),
    },
    {
      key: 'engineer',
      kind: 'text',
      headings: named(
        '(service )?engineer|technician|(done|performed|serviced|carried out) by',
        'by|operator|initials',
      ),
    },
    {key: 'partsReplaced', kind: 'text', headings: named('(spare |replaced )?parts?( replaced| used)?')},
    {key: 'action', kind: 'text', headings: named('(corrective )?actions?( taken)?|follow up')},
    note,
  ],
};

export const IMPORT_TYPES = Object.keys(FIELDS);

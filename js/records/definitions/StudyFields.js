import template from '../../../json/studies.json';

// What a kind's `studies` adds to its definition.

function withStudyFields(kind) {
  const {of, before, replaces, more} = kind.studies;
  const options = [...of, 'typed'];
  const optionLabels = Object.fromEntries(options.map((option) => [option, template.labels[option]]));
  const inputs = template.inputs.flatMap((group) => {
    const studies = group.of.filter((study) => of.includes(study));
    return studies.length > 0
      ? group.fields.map((field) => ({...field, appliesWhen: {field: 'study', in: studies}}))
      : [];
  });
  const added = [{...template.study, options, optionLabels, more}, ...inputs].map((field) => ({
    ...field,
    seldom: true,
  }));
  const own = kind.fieldTemplate.map((field) =>
    replaces.includes(field.key) ? {...field, appliesWhen: 'figuresAreTyped'} : field,
  );
  const placeOf = (key) => (key ? own.findIndex((field) => field.key === key) : own.length);
  const [start, end] = [before, kind.studies.findingBefore].map(placeOf);
  return {
    ...kind,
    contradictions: [...(kind.contradictions ?? []), ...template.contradictions],
    fieldTemplate: [...own.slice(0, start), ...added, ...own.slice(start, end), ...template.outputs, ...own.slice(end)],
  };
}

export const withStudies = (category) =>
  category.kinds
    ? {...category, kinds: category.kinds.map((kind) => (kind.studies ? withStudyFields(kind) : kind))}
    : category;

import {t, translateDefinition} from '../../locale/Locale';
import {typeOf, typesOf} from '../../records/definitions/Definitions';
import {childClauses, clauseNumber, isUnderClause} from '../../records/evidence/Clauses';
import {clauseTotals} from '../../records/evidence/Evidence';
import {EXCLUSION, isExcluded} from '../../records/evidence/Exclusions';

const POCT_ANNEX = 'A';

// Where the first kind of record that would do is not the one that an assessor expects.
const USUAL_EVIDENCE = {
  5.5: 'indicator.objective',
  6.3: 'environment',
  6.6: 'reagent.lot',
  6.8: 'supplier.provider',
  7.3: 'method.verification',
  7.5: 'nonconformity',
  7.8: 'risk.continuity',
  8.8: 'indicator.definition',
};

/** A form whose record would be evidence for the clause. A tagged document always is. */
function formFor(clause) {
  const reaches = (clauses) => clauses.some((id) => isUnderClause(id, clause));
  const direct = typesOf(USUAL_EVIDENCE[clause] ?? 'any').find((type) => reaches(type.clauseRefs));
  if (direct) {
    return {type: direct.id};
  }
  for (const {id, filing, fieldsByKey} of typesOf('any')) {
    const [value] = Object.entries(filing?.clauses ?? {}).find(([, clauses]) => reaches(clauses)) ?? [];
    if (value && fieldsByKey[filing.by]) {
      return {type: id, prefill: {[filing.by]: value}};
    }
  }
  return {type: 'document', prefill: {clauseRefs: [clause]}};
}

export async function emptyClauses(scope) {
  const totals = await clauseTotals(scope);
  const hasPoct = await scope.records.latest({of: 'equipment', inUse: true, where: {isPoct: true}, withoutLinks: true});
  return childClauses()
    .filter((section) => section !== POCT_ANNEX || hasPoct)
    .flatMap((section) => childClauses(section))
    .filter((clause) => totals[clause].count === 0 && !isExcluded(clause, (id) => totals[id].exclusion))
    .map((clause) => {
      const form = formFor(clause);
      return {
        clause,
        form,
        aside: {
          icon: typeOf(EXCLUSION).icon,
          label: t('inspection.exclusion.mark', {clause: clauseNumber(clause)}),
          add: EXCLUSION,
          prefill: {clause},
        },
        title: t('gaps.noEvidence'),
        detail: t('gaps.addOne', {noun: translateDefinition(typeOf(form.type).noun)}),
      };
    });
}

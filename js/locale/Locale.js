import i18next from 'i18next';
import auditsText from './en/audits.json';
import backupText from './en/backup.json';
import checklistsText from './en/checklists.json';
import commonText from './en/common.json';
import controlsText from './en/controls.json';
import correctionsText from './en/corrections.json';
import deviceText from './en/device.json';
import documentsText from './en/documents.json';
import environmentText from './en/environment.json';
import equipmentText from './en/equipment.json';
import errorsText from './en/errors.json';
import figuresText from './en/figures.json';
import formText from './en/form.json';
import gapsText from './en/gaps.json';
import groupsText from './en/groups.json';
import historyText from './en/history.json';
import importText from './en/import.json';
import indicatorsText from './en/indicators.json';
import inspectionText from './en/inspection.json';
import jobsText from './en/jobs.json';
import keypadText from './en/keypad.json';
import managementReviewText from './en/managementReview.json';
import monthEndText from './en/monthEnd.json';
import nonconformitiesText from './en/nonconformities.json';
import peopleText from './en/people.json';
import pinsText from './en/pins.json';
import poctText from './en/poct.json';
import privacyText from './en/privacy.json';
import problemsText from './en/problems.json';
import qcText from './en/qc.json';
import reagentsText from './en/reagents.json';
import registrationText from './en/registration.json';
import reportsText from './en/reports.json';
import schedulesText from './en/schedules.json';
import sectionsText from './en/sections.json';
import selfcheckText from './en/selfcheck.json';
import settingsText from './en/settings.json';
import shellText from './en/shell.json';
import shiftsText from './en/shifts.json';
import signOffsText from './en/signOffs.json';
import standingText from './en/standing.json';
import studiesText from './en/studies.json';
import tableText from './en/table.json';
import verticalAuditText from './en/verticalAudit.json';
import workbenchText from './en/workbench.json';

export const i18n = i18next.createInstance();

i18n.init({
  lng: 'en',
  initAsync: false,
  interpolation: {escapeValue: false},
  resources: {
    en: {
      translation: {
        audits: auditsText,
        backup: backupText,
        checklists: checklistsText,
        common: commonText,
        controls: controlsText,
        corrections: correctionsText,
        device: deviceText,
        documents: documentsText,
        environment: environmentText,
        equipment: equipmentText,
        errors: errorsText,
        figures: figuresText,
        form: formText,
        gaps: gapsText,
        groups: groupsText,
        history: historyText,
        import: importText,
        indicators: indicatorsText,
        inspection: inspectionText,
        jobs: jobsText,
        keypad: keypadText,
        managementReview: managementReviewText,
        monthEnd: monthEndText,
        nonconformities: nonconformitiesText,
        people: peopleText,
        pins: pinsText,
        poct: poctText,
        privacy: privacyText,
        problems: problemsText,
        qc: qcText,
        reagents: reagentsText,
        registration: registrationText,
        reports: reportsText,
        schedules: schedulesText,
        sections: sectionsText,
        selfcheck: selfcheckText,
        settings: settingsText,
        shell: shellText,
        shifts: shiftsText,
        table: tableText,
        signOffs: signOffsText,
        standing: standingText,
        studies: studiesText,
        verticalAudit: verticalAuditText,
        workbench: workbenchText,
      },
    },
  },
});

// i18next is slow for text that lists and exports ask for on every row.
function remembered(translate) {
  const texts = new Map();
  return (key) => texts.get(key) ?? texts.set(key, translate(key)).get(key);
}

const fixedText = remembered((key) => i18n.t(key));

export const t = (key, params) => (params ? i18n.t(key, params) : fixedText(key));

/** Text from a JSON definition. Its English wording is its key in the `definitions` namespace. */
export const translateDefinition = remembered((english) =>
  i18n.t(english, {ns: 'definitions', keySeparator: false, nsSeparator: false}),
);

/** What to tell the user about an error or a field's problem. */
export const errorText = (error) =>
  error.key ? t(error.key, error.params) : t('errors.unexpected', {detail: error.message});

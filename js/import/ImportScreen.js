import {useContext, useState} from 'react';
import {typeOf} from '../records/definitions/Definitions';
import {ScreensContext} from '../shell/Parts';
import {useLab} from '../store/LabContext';
import {withGiven} from './reader/Mapping';
import {MappingStep} from './steps/MappingStep';
import {PreviewStep} from './steps/PreviewStep';
import {StartStep} from './steps/StartStep';
import {runStep} from './steps/StepWork';
import {SummaryStep} from './steps/SummaryStep';
import {TableSteps} from './steps/TableSteps';

function RecordSteps(params) {
  const {imports} = useLab();
  const [type, setType] = useState(typeOf(params.type ?? 'equipment').id);
  const [job, setJob] = useState({});
  const change = (changes) => setJob((current) => ({...current, ...changes}));

  const {firstSteps} = useContext(ScreensContext);
  const step = params.inOrder &&
    firstSteps.includes(type) && {number: firstSteps.indexOf(type) + 1, total: firstSteps.length};
  const next = step && firstSteps[step.number];

  function restart(nextType = type) {
    setType(nextType);
    setJob({});
  }

  async function jobFor(opened, fileName) {
    const mapping = withGiven(opened.mapping, params.given);
    const isSettled = opened.isRemembered && !(await imports.obstacleIn(mapping));
    return {...opened, fileName, mapping, preview: isSettled ? await imports.preview(mapping) : undefined};
  }

  const preview = async (mapping) => change({mapping, preview: await runStep(() => imports.preview(mapping))});

  if (job.batch) {
    return <SummaryStep {...job} next={next} onDone={restart} />;
  }
  if (job.preview) {
    return (
      <PreviewStep
        {...job}
        onChange={preview}
        onBack={(mapping) => change({mapping, preview: undefined, isRemembered: false})}
        onDone={restart}
        onImported={(batch) => change({batch})}
      />
    );
  }
  if (job.mapping) {
    return <MappingStep {...job} onBack={restart} onChange={(mapping) => change({mapping})} onDone={preview} />;
  }
  return (
    <StartStep
      type={type}
      next={next}
      step={step}
      isForCategory={Boolean(params.type)}
      onChangeType={setType}
      jobFor={jobFor}
      onOpened={setJob}
    />
  );
}

/**
 * Route `Import`: `{type, given, inOrder}`. `given` has values for every row, and `inOrder` leads on to a new lab's next
 * register. With `{type, table, file}` it fills a form's table instead. The steps share one route, since a whole file
 * is too much to pass as its parameters.
 */
export const ImportScreen = ({route: {params}}) =>
  params?.table ? <TableSteps {...params} /> : <RecordSteps {...params} />;

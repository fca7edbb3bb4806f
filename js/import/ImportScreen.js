import {useState} from 'react';
import {MappingStep} from './steps/MappingStep';
import {PreviewStep} from './steps/PreviewStep';
import {StartStep} from './steps/StartStep';
import {SummaryStep} from './steps/SummaryStep';

/** The steps share one route, since a whole file is too much to pass as its parameters. */
export function ImportScreen({route}) {
  const [type, setType] = useState(route.params?.type ?? 'equipment');
  const [job, setJob] = useState({});
  const change = (changes) => setJob((current) => ({...current, ...changes}));
  const restart = () => setJob({});

  if (job.batch) {
    return <SummaryStep {...job} onDone={restart} />;
  }
  if (job.preview) {
    return <PreviewStep {...job} onBack={() => change({preview: undefined})} onImported={(batch) => change({batch})} />;
  }
  if (job.mapping) {
    return (
      <MappingStep
        {...job}
        onBack={restart}
        onChange={(mapping) => change({mapping})}
        onPreviewed={(preview) => change({preview})}
      />
    );
  }
  return <StartStep type={type} onChangeType={setType} onOpened={setJob} />;
}

import {Banner} from '../controls/Banner';
import {errorText} from '../locale/Locale';
import {LabScreen} from '../shell/LabScreen';

/** Holds a form's place for the moment that it takes to start, or says why it cannot. */
export function FormWait({title, error}) {
  return <LabScreen title={title} scroll={false} top={error && <Banner tone="problem" message={errorText(error)} />} />;
}

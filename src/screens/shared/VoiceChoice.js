import { Choice } from '../../components/controls/Choice';
import { VOICES } from '../../redux/settings/settingsSlice';

const TITLES = { high: 'High (women and children)', low: 'Low (most men)' };

/** @param {{value: keyof typeof TITLES, onChange: (voice: keyof typeof TITLES) => void}} props */
export function VoiceChoice(props) {
  return (
    <Choice
      {...props}
      title="Voice"
      options={VOICES}
      columns={1}
      format={voice => TITLES[voice]}
    />
  );
}

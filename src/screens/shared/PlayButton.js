import { Button } from '../../components/controls/Button';
import { useSoundingEvent } from './useSound';

/**
 * A button that plays something, and is lit while that sounds.
 * @param {{title: string, label: string, tag: string, wary?: boolean, onPress: () => void}} props
 */
export function PlayButton({ tag, ...button }) {
  const sounding = useSoundingEvent();
  const isLit = sounding?.tag === tag && sounding.index >= 0;
  return (
    <Button {...button} icon={isLit ? 'volume-high' : 'play'} isLit={isLit} />
  );
}

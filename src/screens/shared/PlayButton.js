import { Button } from '../../components/controls/Button';
import { useLitEvent } from './useSound';

/**
 * A button that plays something, and is lit while that sounds.
 * @param {{title: string, label: string, tag: string, wary?: boolean, onPress: () => void}} props
 */
export function PlayButton({ tag, ...button }) {
  const isLit = useLitEvent(tag) !== undefined;
  return (
    <Button {...button} icon={isLit ? 'volume-high' : 'play'} isLit={isLit} />
  );
}

import { ICON_SIZE, pathOf, VIEW_BOX, type IconProps } from './iconShapes';

// A browser draws SVG by itself, so start-up needs no library for it.
export function Icon({ name, tone, size = ICON_SIZE }: IconProps) {
  return (
    <svg aria-hidden width={size} height={size} viewBox={VIEW_BOX} style={{ flexShrink: 0 }}>
      <path {...pathOf(name, tone)} />
    </svg>
  );
}

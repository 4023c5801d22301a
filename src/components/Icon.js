import createIconSet from '@expo/vector-icons/createIconSet';
import codePoints from '../../assets/fonts/icons.json';

// The font holds only the icons in use. `npm run icon-font -- NAME` adds one.
const Glyph = createIconSet(codePoints, 'icons', require('../../assets/fonts/icons.ttf'));

export const ICON_FONT = Glyph.font;

export default function Icon({ name, color, size = 24 }) {
    return <Glyph aria-hidden name={name} color={color} size={size} />;
}

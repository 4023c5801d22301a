import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export const ICON_FONT = MaterialCommunityIcons.font;

export default function Icon({ name, color, size = 24 }) {
    return <MaterialCommunityIcons aria-hidden name={name} color={color} size={size} />;
}

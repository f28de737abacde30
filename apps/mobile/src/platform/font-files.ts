export { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
export { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
export { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';

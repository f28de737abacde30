import './jitless';
import 'expo-router/entry';

// Adds react-native-web's props and styles, such as `hovered` and `cursor`, to React Native's types.
import "expo/types";

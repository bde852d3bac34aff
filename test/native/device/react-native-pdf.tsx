import { View } from "react-native";

export default function Pdf(props) {
  return <View {...props} testID="pdf" />;
}

// The web app always uses the server that served it.
export { NotFoundScreen as ServerAddressScreen } from "@/shell/not-found-screen";

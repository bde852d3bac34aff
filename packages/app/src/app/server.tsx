export { ServerAddressScreen as default } from "@/features/server-address/server-address-screen";

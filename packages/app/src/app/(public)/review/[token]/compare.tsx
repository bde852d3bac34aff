export { GuestCompare as default } from "@/features/guest/guest-compare";

export { GuestViewer as default } from "@/features/guest/guest-viewer";

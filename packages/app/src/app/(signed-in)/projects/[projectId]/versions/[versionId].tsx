export { MemberViewer as default } from "@/features/viewer/member-viewer";

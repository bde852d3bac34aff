export { ReviewLayout as default } from "@/features/guest/review-layout";

export { MemberCompare as default } from "@/features/compare/member-compare";

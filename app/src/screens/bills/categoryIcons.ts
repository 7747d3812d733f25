import type { BillCategory } from "@seedhi/core/api/bills";
import type { LucideIcon } from "lucide-react-native";
import Building from "lucide-react-native/icons/building";
import CarFront from "lucide-react-native/icons/car-front";
import CirclePlay from "lucide-react-native/icons/circle-play";
import CreditCard from "lucide-react-native/icons/credit-card";
import Cylinder from "lucide-react-native/icons/cylinder";
import Droplets from "lucide-react-native/icons/droplets";
import Flame from "lucide-react-native/icons/flame";
import Gauge from "lucide-react-native/icons/gauge";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import HandCoins from "lucide-react-native/icons/hand-coins";
import HandHeart from "lucide-react-native/icons/hand-heart";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import Hospital from "lucide-react-native/icons/hospital";
import KeyRound from "lucide-react-native/icons/key-round";
import Landmark from "lucide-react-native/icons/landmark";
import Phone from "lucide-react-native/icons/phone";
import PhoneCall from "lucide-react-native/icons/phone-call";
import PiggyBank from "lucide-react-native/icons/piggy-bank";
import PlugZap from "lucide-react-native/icons/plug-zap";
import Recycle from "lucide-react-native/icons/recycle";
import RockingChair from "lucide-react-native/icons/rocking-chair";
import SatelliteDish from "lucide-react-native/icons/satellite-dish";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import TrafficCone from "lucide-react-native/icons/traffic-cone";
import TrainFront from "lucide-react-native/icons/train-front";
import Truck from "lucide-react-native/icons/truck";
import Tv from "lucide-react-native/icons/tv";
import Umbrella from "lucide-react-native/icons/umbrella";
import Users from "lucide-react-native/icons/users";
import Wifi from "lucide-react-native/icons/wifi";
import Zap from "lucide-react-native/icons/zap";

export const CATEGORY_ICONS: Record<BillCategory, LucideIcon> = {
    mobile_prepaid: Smartphone,
    electricity: Zap,
    credit_card: CreditCard,
    dth: SatelliteDish,
    mobile_postpaid: PhoneCall,
    broadband: Wifi,
    fastag: CarFront,
    lpg_cylinder: Cylinder,
    water: Droplets,
    piped_gas: Flame,
    landline: Phone,
    cable_tv: Tv,
    prepaid_meter: Gauge,
    loan_repayment: HandCoins,
    life_insurance: Umbrella,
    health_insurance: HeartPulse,
    motor_insurance: ShieldCheck,
    recurring_deposit: PiggyBank,
    pension: RockingChair,
    education: GraduationCap,
    rent: KeyRound,
    housing_society: Building,
    municipal_tax: Landmark,
    municipal_services: Recycle,
    transit_card: TrainFront,
    ev_charging: PlugZap,
    traffic_challan: TrafficCone,
    fleet_card: Truck,
    hospital: Hospital,
    subscription: CirclePlay,
    club: Users,
    donation: HandHeart,
};

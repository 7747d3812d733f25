export default function WhatChangedButton(_props: {
    snapshotId: string;
    variant: "onGradient" | "secondary";
}) {
    return null;
}

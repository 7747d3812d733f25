export default function Brand() {
    return (
        <span className="brand">
            <img src="icon.svg" alt="" width={32} height={32} />
            Seedhi
        </span>
    );
}

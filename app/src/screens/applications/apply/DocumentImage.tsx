import type { ApplicationDocument } from "@seedhi/core/api/applications";
import { Image } from "expo-image";
import QueryView from "../../../components/QueryView";
import { useDocumentContent } from "../../../queries/applications";

interface DocumentImageProps {
    applicationId: string;
    document: ApplicationDocument;
}

/** Lets the user check that a photo is legible. The disk cache is off because it is unencrypted. */
export default function DocumentImage({ applicationId, document }: DocumentImageProps) {
    return (
        <QueryView query={useDocumentContent(applicationId, document.type)}>
            {({ mediaType, base64Content }) => (
                <Image
                    source={{ uri: `data:${mediaType};base64,${base64Content}` }}
                    accessibilityLabel={document.fileName}
                    cachePolicy="none"
                    contentFit="contain"
                    style={{ height: 280 }}
                />
            )}
        </QueryView>
    );
}

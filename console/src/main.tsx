import { QueryClientProvider } from "@tanstack/react-query";
import { createRoot } from "react-dom/client";
import { queryClient } from "./api";
import ConsoleApp from "./ConsoleApp";

const container = document.getElementById("root");
if (!container) throw new Error("index.html has no #root element");

createRoot(container).render(
    <QueryClientProvider client={queryClient}>
        <ConsoleApp />
    </QueryClientProvider>,
);

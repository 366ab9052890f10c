// Tests get ports of their own, so that they never touch the data of a running `npm run dev`.
process.env.PORT_SHIFT ??= '20';

export default { dialect: 'postgresql', schema: './server/db/schema', out: './server/drizzle', casing: 'snake_case' };
